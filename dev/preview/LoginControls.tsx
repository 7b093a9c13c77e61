import { DEMO_PASSWORD, TEST_LOGINS } from '../demo/demoData';

interface LoginControlsProps {
  selectedEmail: string;
  onSelect(email: string): void;
}

export function LoginControls({ selectedEmail, onSelect }: LoginControlsProps) {
  return (
    <fieldset>
      <legend>Sign in as</legend>
      <div className="columns">
        {TEST_LOGINS.map(({ email, displayName, loginLabel }) => (
          <button
            key={email}
            type="button"
            title={email}
            aria-pressed={email === selectedEmail}
            onClick={() => onSelect(email)}
          >
            {displayName} <small>{loginLabel}</small>
          </button>
        ))}
      </div>
      <small>
        Each has a phone of their own. The password is{' '}
        <code>{DEMO_PASSWORD}</code>.
      </small>
    </fieldset>
  );
}
