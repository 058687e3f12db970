import Screen from '../../components/Screen';

export default function Discover() {
  return <Screen title="Discover" main />;
}
