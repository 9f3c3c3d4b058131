import Check from 'lucide-react-native/icons/check';
import Dot from 'lucide-react-native/icons/dot';
import Loader from 'lucide-react-native/icons/loader';
import { View } from 'react-native';

import IconTile from '../../components/IconTile';
import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import { useServerTime } from '../../hooks/useServerTime';
import { formatRelativeDateTime } from '../../utils/dates';
import { capitaliseText } from '../../utils/text';

const STAGE_MARKERS = {
  done: { icon: Check, tone: 'success', label: 'Concluído' },
  current: { icon: Loader, tone: 'accent', label: 'Em andamento' },
  upcoming: { icon: Dot, tone: 'neutral', label: 'A seguir' },
};

function Stage({ state, ...itemProps }) {
  const { label, ...tileProps } = STAGE_MARKERS[state];
  const marker = (
    <View accessible role="img" aria-label={label}>
      <IconTile {...tileProps} size={32} isRound />
    </View>
  );
  return <ListItem leading={marker} {...itemProps} />;
}

/** The three stages of a review. `review` and `result` each have a `title` and a `subtitle`. */
export default function ReviewTimeline({
  submissionTitle,
  submittedAt,
  review,
  result,
  isApproved,
}) {
  const serverTime = useServerTime();
  return (
    <ListPanel>
      <Stage
        state="done"
        title={submissionTitle}
        subtitle={submittedAt && capitaliseText(formatRelativeDateTime(submittedAt, serverTime))}
      />
      <Stage state={isApproved ? 'done' : 'current'} {...review} />
      <Stage state={isApproved ? 'done' : 'upcoming'} {...result} />
    </ListPanel>
  );
}
