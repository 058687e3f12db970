import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {errorText} from '../../../api/errorText';
import Action from '../../../components/Action';
import Note from '../../../components/Note';
import Credit from '../../../components/places/Credit';
import {usePlace} from '../../../place/store';
import {useDiscoverStyles} from '../styles/discover';

// Scrolling loads the next page; the button is for when that failed, and for a screen reader.
export default function ListEnd({query}) {
  const {t} = useTranslation();
  const styles = useDiscoverStyles();
  const failed = query.isFetchNextPageError;
  return (
    <View style={styles.head}>
      {failed && <Note error>{errorText(query.error)}</Note>}
      {query.hasNextPage && (
        <Action
          kind="plain"
          label={t(failed ? 'common.retry' : 'common.showMore')}
          busy={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
      <Credit place={usePlace()} />
    </View>
  );
}
