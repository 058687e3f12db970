// The sides with each of two players in the other's place. One may be from outside.
export default function exchanged({sideA, sideB}, first, second) {
  const other = new Map([
    [first, second],
    [second, first],
  ]);
  const exchange = id => other.get(id) ?? id;
  return {sideA: sideA.map(exchange), sideB: sideB.map(exchange)};
}
