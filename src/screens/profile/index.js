import Screen from '../../components/Screen';

export default function Profile() {
  return <Screen title="Profile" />;
}
