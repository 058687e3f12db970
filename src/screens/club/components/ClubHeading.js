import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import {call} from '../../../api/client';
import useAction from '../../../api/useAction';
import Action from '../../../components/Action';
import Badge from '../../../components/Badge';
import Panel from '../../../components/Panel';
import SportArt from '../../../components/SportArt';
import {layout} from '../../../components/styles/layout';
import offerNotifications from '../../../notifications/offerNotifications';
import {useColors} from '../../../theme';
import {isHostOf} from '../roles';

export default function ClubHeading({club}) {
  const {t} = useTranslation();
  const colors = useColors();
  const {id, name, venue, sports, accepting, following, myRole} = club;
  const switchTo = useAction(
    ({what, on}) => call(on ? 'post' : 'delete', `/clubs/${id}/${what}`),
    {
      onSuccess: (_club, {on}) => on && offerNotifications(),
    },
  );
  const toggle = (what, on) => ({
    busy: switchTo.isPending && switchTo.variables.what === what,
    onPress: () => switchTo.mutate({what, on}),
  });
  return (
    <Panel felt>
      <View style={layout.wrap}>
        {sports.map(sport => (
          <SportArt key={sport} sport={sport} size={48} />
        ))}
      </View>
      <Text
        role="heading"
        variant="headlineSmall"
        style={{color: colors.onFelt}}>
        {name}
      </Text>
      <Text variant="bodyLarge" style={{color: colors.onFeltMuted}}>
        {sports.map(sport => t(`common.sports.${sport}`)).join(', ')}
        {'\n'}
        {[venue.name, venue.postcode].filter(Boolean).join(', ')}
      </Text>
      <Badge
        tone={accepting ? 'plain' : 'bad'}
        label={t(accepting ? 'club.accepting' : 'club.closed')}
      />
      {!isHostOf(club) && (
        <View style={layout.wrap}>
          <Action
            kind={following ? 'wood' : 'brass'}
            label={t(following ? 'common.unfollow' : 'common.follow')}
            {...toggle('follow', !following)}
          />
          {(myRole || accepting) && (
            <Action
              kind="wood"
              label={t(myRole ? 'club.leave' : 'club.join')}
              {...toggle('join', !myRole)}
            />
          )}
        </View>
      )}
    </Panel>
  );
}
