import { Avatar } from '../../components/images/Avatar';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';
import { useTheme } from '../../themes/ThemeProvider';

interface StudentCardProps {
  name: string;
  title: string;
  subtitle: string;
}

/** Names the student whom a form is about. */
export function StudentCard({ name, title, subtitle }: StudentCardProps) {
  const { tw } = useTheme();
  return (
    <Card variant="filled" style={tw`py-1.5`}>
      <ListRow
        leading={<Avatar name={name} />}
        title={title}
        subtitle={subtitle}
      />
    </Card>
  );
}
