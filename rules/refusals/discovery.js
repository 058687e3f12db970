export default {
  place_not_found: {
    status: 404,
    en: 'We do not know “{text}”. Try the name of a town, or drop a pin on the map.',
    pt: 'Não conhecemos «{text}». Tente o nome de uma localidade ou marque um ponto no mapa.',
  },
  postcode_file_unreadable: {
    status: 422,
    en: 'Nothing was imported. Line {line}: {cause}. Expected a GeoNames postal export: 12 columns, with country, postcode and place first, and latitude and longitude in the 10th and 11th.',
    pt: 'Nada foi importado. Linha {line}: {cause}. Esperava-se uma exportação postal do GeoNames: 12 colunas, com país, código postal e localidade no início, e latitude e longitude na 10.ª e na 11.ª.',
  },
};
