import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {dateRangeInput} from '../../../../rules/input/accounts.js';
import useSchemaForm from '../../../api/useSchemaForm';
import Action from '../../../components/Action';
import FormText from '../../../components/FormText';
import Panel from '../../../components/Panel';
import {layout} from '../../../components/styles/layout';

export default function RangeForm({range, onChange}) {
  const {t} = useTranslation();
  const form = useSchemaForm(dateRangeInput, range);
  const submit = form.handleSubmit(chosen => onChange(chosen));
  return (
    <Panel>
      <View style={layout.wrap}>
        {['from', 'to'].map(name => (
          <FormText
            key={name}
            form={form}
            name={name}
            label={t(`attendance.${name}`)}
            hint={t('attendance.dateHint')}
            keyboardType="numbers-and-punctuation"
            style={layout.grow}
            onSubmitEditing={() => submit()}
          />
        ))}
      </View>
      <Action kind="plain" label={t('attendance.show')} onPress={submit} />
    </Panel>
  );
}
