import { View } from 'react-native';
import useEasedNumber from '../../hooks/useEasedNumber';
import Progress from './Progress';

export default function ProgressBar({ isOnLeadCard = false, ...props }) {
  const percent = useEasedNumber(props.percent);
  return (
    <Progress
      className={`h-2.5 overflow-hidden rounded-full ${isOnLeadCard ? 'bg-veil' : 'bg-line'}`}
      {...props}
    >
      <View
        className={`h-full rounded-full ${isOnLeadCard ? 'bg-glow' : 'bg-accent'}`}
        style={{ width: `${percent}%` }}
      />
    </Progress>
  );
}
