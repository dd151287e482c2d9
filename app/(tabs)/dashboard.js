import WeekScreen from '../../src/components/common/week/WeekScreen';
import Overview from '../../src/components/dashboard/Overview';
import { readDashboard } from '../../src/services/dashboard';

export default function DashboardRoute() {
  return <WeekScreen tab="dashboard" query={readDashboard} Content={Overview} />;
}
