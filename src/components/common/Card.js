import { View } from 'react-native';

export default function Card({ className = '', ...props }) {
  return (
    <View className={`rounded-card border border-line bg-surface shadow-card ${className}`} {...props} />
  );
}
