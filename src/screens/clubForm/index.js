import Screen from '../../components/Screen';

export default function ClubForm() {
  return <Screen title="ClubForm" />;
}
