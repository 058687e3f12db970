import {View} from 'react-native';
import {Icon, Text} from 'react-native-paper';
import {useColors} from '../../theme';
import {layout} from '../styles/layout';
import useAnnouncement from '../useAnnouncement';
import {useStripStyles} from './styles/strip';

const TONES = {
  notice: ['peg', 'onPeg'],
  good: ['primaryContainer', 'onPrimaryContainer'],
  bad: ['errorContainer', 'onErrorContainer'],
};

// A full-width notice under a header. Its children are its buttons.
export default function Strip({
  tone = 'notice',
  icon,
  title,
  detail,
  children,
}) {
  const styles = useStripStyles();
  const colors = useColors();
  const [backgroundColor, color] = TONES[tone].map(token => colors[token]);
  useAnnouncement(title);
  return (
    <View style={[styles.strip, {backgroundColor}]}>
      <View style={styles.message}>
        <Icon source={icon} size={24} color={color} />
        <View style={layout.grow}>
          <Text
            role="status"
            variant="titleMedium"
            style={[styles.title, {color}]}>
            {title}
          </Text>
          {detail ? <Text style={{color}}>{detail}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}
