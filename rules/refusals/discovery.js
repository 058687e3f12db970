export default {
  place_not_found: {
    status: 404,
    en: 'We do not know “{text}”. Try the name of a town, or drop a pin on the map.',
    pt: 'Não conhecemos «{text}». Tente o nome de uma localidade ou marque um ponto no mapa.',
  },
  postcode_file_unreadable: {
    status: 422,
    en: 'Nothing was imported. Line {line}: {cause} A GeoNames postal export is unzipped UTF-8 text with no header. Tabs separate its columns: country, postcode and place come first, latitude and longitude 10th and 11th.',
    pt: 'Nada foi importado. Linha {line}: {cause} Uma exportação postal do GeoNames é texto UTF-8 descomprimido, sem cabeçalho e separado por tabulações: primeiro país, código postal e localidade; latitude e longitude na 10.ª e na 11.ª coluna.',
  },
  postcode_file_empty: {
    status: 422,
    en: 'Nothing was imported: the file has no rows.',
    pt: 'Nada foi importado: o ficheiro não tem linhas.',
  },
};
