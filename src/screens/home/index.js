import Screen from '../../components/Screen';

export default function Home() {
  return <Screen title="Home" main />;
}
