import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Action from '../../../components/Action';
import Note from '../../../components/Note';
import Screen from '../../../components/Screen';
import {layout} from '../../../components/styles/layout';
import {problemIn} from '../problems';
import useDraft from '../useDraft';
import Progress from './Progress';

// One step's frame. A step that `showsProblem` beside its own field gets no second copy.
export default function Step({showsProblem = false, children}) {
  const {t} = useTranslation();
  const {draft, step, revisiting, advance} = useDraft();
  const [tried, setTried] = useState(false);
  const problem = problemIn(step, draft);
  return (
    <Screen
      title={t(`sessionForm.titles.${step}`)}
      top={!revisiting && <Progress step={step} />}
      footer={
        <>
          {tried && problem && !showsProblem ? (
            <Note error style={layout.centredText}>
              {problem}
            </Note>
          ) : null}
          <Action
            label={t(revisiting ? 'sessionForm.done' : 'common.next')}
            disabled={showsProblem && Boolean(problem)}
            onPress={() => (problem ? setTried(true) : advance())}
          />
        </>
      }>
      {children}
    </Screen>
  );
}
