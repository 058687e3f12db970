import {useTranslation} from 'react-i18next';
import LongList from '../../../components/LongList';
import Note from '../../../components/Note';
import Panel from '../../../components/Panel';
import PixelText from '../../../components/PixelText';
import Section from '../../../components/Section';
import Person from './Person';

const AT_A_TIME = 30;

export default function Attendees({session}) {
  const {t} = useTranslation();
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
          <LongList items={attendees} atATime={AT_A_TIME}>
            {person => (
              <Person
                key={person.id}
                person={person}
                detail={
                  person.state === 'joined'
                    ? null
                    : t(`session.states.${person.state}`)
                }
              />
            )}
          </LongList>
          {attendees.length === 0 && <Note>{t('session.nobody')}</Note>}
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
