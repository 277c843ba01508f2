import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { IconCircle } from './IconCircle';

const SUBJECT_STYLES = [
  {
    pattern: /math|matem|lgebra|geometr|c[aá]lcul/i,
    icon: Calculator,
    tone: 'info',
  },
  {
    pattern: /read|lectura|english|ingl|phonics/i,
    icon: BookOpen,
    tone: 'accent',
  },
  { pattern: /writ|escrit|essay/i, icon: PencilLine, tone: 'pink' },
  {
    pattern: /cienc|chem|qu[ií]mic|physic|f[ií]sic|biolog/i,
    icon: FlaskConical,
    tone: 'teal',
  },
] as const;

export function SubjectIcon({ subject }: { subject: string }) {
  const style = SUBJECT_STYLES.find(({ pattern }) => pattern.test(subject));
  return (
    <IconCircle
      icon={style?.icon ?? GraduationCap}
      tone={style?.tone ?? 'primary'}
    />
  );
}
