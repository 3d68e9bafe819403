import { visitSpan } from '@footround/domain/diary/times';
import { View } from 'react-native';
import { useNow } from '../../../hooks/useNow.js';
import { Notice, Text } from '../../common/index.js';
import NearestTimes from './NearestTimes.jsx';

function noticeFor(visit, now) {
  const { clash, warnings } = visit.check;
  if (clash) {
    return { tone: 'danger', title: clash };
  }
  if (visitSpan(visit).to < now) {
    return {
      icon: 'history',
      body: 'This time has passed. Save the visit, then start it to write it up.',
    };
  }
  return warnings.length > 0 && { tone: 'warning', body: warnings.join('\n') };
}

/** What is wrong with, or worth knowing about, the time of a planned `visit`. */
export default function TimeNotices({ ref, visit, onPick }) {
  const notice = noticeFor(visit, useNow());
  return (
    notice && (
      <View ref={ref} collapsable={false}>
        <Notice {...notice}>
          {notice.tone && visit.check.nearest.length > 0 && (
            <>
              <Text variant="small">Nearest free times</Text>
              <NearestTimes visit={visit} onPick={onPick} />
            </>
          )}
        </Notice>
      </View>
    )
  );
}
