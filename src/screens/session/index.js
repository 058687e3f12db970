import Screen from '../../components/Screen';

export default function Session() {
  return <Screen title="Session" />;
}
