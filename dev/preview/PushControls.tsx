import type { PushNotification } from '../../src/services/push';
import type { FakePush } from '../services/FakePush';

const TEST_MESSAGES: Record<string, PushNotification['type']> = {
  'New visit': 'visit_assigned',
  'Returned chart': 'chart_returned',
  'New referral': 'referral_received',
  'Late visit': 'visit_late',
};

export function PushControls({ push }: { push: FakePush }) {
  return (
    <fieldset>
      <legend>Test push messages</legend>
      <div className="columns">
        {Object.entries(TEST_MESSAGES).map(([label, type]) => (
          <button
            key={type}
            type="button"
            onClick={() => push.emitTestNotification(type)}
          >
            {label}
          </button>
        ))}
      </div>
    </fieldset>
  );
}
