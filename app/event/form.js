import EventForm from '../../src/components/calendar/EventForm';
import EditorScreen from '../../src/components/common/form/EditorScreen';
import useDayParam from '../../src/hooks/useDayParam';
import { readEvent } from '../../src/services/calendar/events';

export default function EventFormRoute() {
  const day = useDayParam();
  return (
    <EditorScreen module="calendar" query={readEvent}>
      {(event) => <EventForm event={event} day={day} />}
    </EditorScreen>
  );
}
