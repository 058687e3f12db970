import {useTranslation} from 'react-i18next';
import LongList from '../../../components/LongList';
import Note from '../../../components/Note';
import Panel from '../../../components/Panel';
import PersonRow from '../../../components/people/PersonRow';
import PixelText from '../../../components/PixelText';
import Section from '../../../components/Section';
import {sortedByName} from '../../../i18n/personName';

const AT_A_TIME = 30;

export default function Attendees({session}) {
  const {t} = useTranslation();
  const {attendeeCount: count, capacity, host, deputies} = session;
  const attendees = sortedByName(session.attendees);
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
              <PersonRow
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
          <PersonRow person={host} detail={t('session.roles.host')} />
          {deputies.map((person, index) => (
            <PersonRow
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
