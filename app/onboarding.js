import Loaded from '../src/components/common/Loaded';
import Screen from '../src/components/common/Screen';
import OnboardingSteps from '../src/components/onboarding/OnboardingSteps';
import useLiveQuery from '../src/hooks/useLiveQuery';
import { readProfile } from '../src/services/profile';

export default function OnboardingRoute() {
  const result = useLiveQuery(readProfile);
  return (
    <Screen>
      <Loaded result={result}>{(profile) => <OnboardingSteps profile={profile} />}</Loaded>
    </Screen>
  );
}
