import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import IconAction from '../../../components/IconAction';
import LongList from '../../../components/LongList';
import Panel from '../../../components/Panel';
import Photo from '../../../components/Photo';
import Row from '../../../components/Row';
import MemberSheet from './MemberSheet';

const PAGE = 50;

export default function MembersTab({club}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [managed, setManaged] = useState(null);
  const canManage = member =>
    club.myRole === 'owner' && member.role !== 'owner' && member.userId;
  return (
    <Panel>
      <LongList items={club.members} atATime={PAGE}>
        {(member, index) => (
          <Row
            key={member.userId ?? index}
            start={<Photo url={member.photoUrl} name={member.name} />}
            title={member.name}
            detail={t(`club.roles.${member.role}`)}
            onPress={
              member.userId
                ? () => navigation.push('Profile', {userId: member.userId})
                : undefined
            }
            end={
              canManage(member) && (
                <IconAction
                  icon="dots-vertical"
                  label={t('club.manageMember', {name: member.name})}
                  onPress={() => setManaged(member)}
                />
              )
            }
          />
        )}
      </LongList>
      {managed && (
        <MemberSheet
          club={club}
          member={managed}
          onClose={() => setManaged(null)}
        />
      )}
    </Panel>
  );
}
