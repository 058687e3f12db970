import Screen from '../../components/Screen';

export default function Board() {
  return <Screen title="Board" />;
}
