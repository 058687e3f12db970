import {Image} from 'react-native';
import pictures from '../assets/sports';

export default function SportArt({sport, size}) {
  return (
    <Image
      aria-hidden
      source={pictures[sport]}
      style={{width: size, height: size}}
    />
  );
}
