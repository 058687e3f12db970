import Screen from '../../components/Screen';

export default function Club() {
  return <Screen title="Club" />;
}
