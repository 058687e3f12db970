import useAnnouncer from './useAnnouncer';

export default function OwnNews() {
  useAnnouncer();
  return null;
}
