import Screen from '../../components/Screen';

export default function Participants() {
  return <Screen title="Participants" />;
}
