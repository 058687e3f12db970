import NameField from './NameField';

export default function NameFields({form, withName = false}) {
  return (
    <>
      {withName && <NameField form={form} name="name" />}
      <NameField form={form} name="nickname" />
      <NameField form={form} name="sayAs" />
    </>
  );
}
