import Card from './Card';
import Text from './Text';

export default function Section({ title, children }) {
  return (
    <Card className="gap-4 p-4">
      <Text variant="section" level={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}
