import Screen from '../../components/Screen';

export default function SessionForm() {
  return <Screen title="SessionForm" />;
}
