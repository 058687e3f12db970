import Screen from '../../components/Screen';

export default function Attendance() {
  return <Screen title="Attendance" />;
}
