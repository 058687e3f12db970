import Screen from '../../components/Screen';

export default function SignIn() {
  return <Screen title="SignIn" />;
}
