import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Action from '../../../components/Action';
import Note from '../../../components/Note';
import Panel from '../../../components/Panel';
import PixelText from '../../../components/PixelText';
import Section from '../../../components/Section';
import Person from './Person';

const AT_A_TIME = 30;

export default function Attendees({session}) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(AT_A_TIME);
  const {attendeeCount: count, capacity, host, deputies} = session;
  const attendees = [...session.attendees].sort((a, b) =>
    a.name.localeCompare(b.name),
  );
  return (
    <>
      <Section
        title={t('session.players')}
        action={
          <PixelText
            size={26}
            aria-label={t('session.placesTaken', {count, capacity})}>
            {count}/{capacity}
          </PixelText>
        }>
        <Panel>
          {attendees.slice(0, shown).map(person => (
            <Person
              key={person.id}
              person={person}
              detail={
                person.state === 'joined'
                  ? null
                  : t(`session.states.${person.state}`)
              }
            />
          ))}
          {attendees.length === 0 && <Note>{t('session.nobody')}</Note>}
          {shown < attendees.length && (
            <Action
              kind="text"
              label={t('common.showMore')}
              onPress={() => setShown(shown + AT_A_TIME)}
            />
          )}
        </Panel>
      </Section>
      <Section title={t('session.runBy')}>
        <Panel>
          <Person person={host} detail={t('session.roles.host')} />
          {deputies.map((person, index) => (
            <Person
              key={person.userId ?? index}
              person={person}
              detail={t('session.roles.deputy')}
            />
          ))}
        </Panel>
      </Section>
    </>
  );
}
