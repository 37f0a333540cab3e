import type { Certainty } from '@lapidex/domain';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import type { CompletedScan } from '@/services/scan/scan';
import { formatCount } from '@/utils/format';
import { openScan } from './scanRoutes';
import type { ScanResult } from './useScanResult';

interface QuestionsBannerProps {
  scan: CompletedScan;
  result: ScanResult;
  certainty: Certainty;
}

/** Says that several stones fit, and leads to the questions or back to the answers given. */
export function QuestionsBanner({ scan, result, certainty }: QuestionsBannerProps): ReactElement | null {
  const title = certainty === 'several' ? 'Could be several stones' : 'Check it at home';
  const hasAnswers = scan.answers.length > 0;

  function openQuestions(): void {
    openScan(scan.id, 'questions');
  }

  function restartQuestions(): void {
    result.setAnswers([]);
    openQuestions();
  }

  if (result.nextQuestion) {
    const message = hasAnswers ? 'Another quick test can narrow it down.' : 'Quick tests can narrow it down.';
    const label = hasAnswers ? 'Resume' : 'Start';
    return (
      <Banner
        icon={FlaskConical}
        title={title}
        message={message}
        action={{ label, accessibilityLabel: `${label} the questions`, onPress: openQuestions }}
      />
    );
  }
  if (hasAnswers) {
    const testCount = scan.answers.filter(({ value }) => value !== 'unknown').length;
    const message =
      testCount > 0
        ? `The order includes ${formatCount(testCount, 'test')} that you did.`
        : 'You skipped the tests, so the order is unchanged.';
    return (
      <Banner
        icon={FlaskConical}
        title={certainty === 'several' ? title : 'Tests done'}
        message={message}
        action={{
          label: 'Redo',
          variant: 'outline',
          accessibilityLabel: 'Redo the questions',
          onPress: restartQuestions,
        }}
      />
    );
  }
  if (certainty === 'best-lead') return null;
  return (
    <Banner
      icon={FlaskConical}
      title={title}
      message="No simple test tells them apart. Check your stone against the tips below."
    />
  );
}
