import Screen from '../../components/Screen';

export default function ProfileSetup() {
  return <Screen title="ProfileSetup" />;
}
