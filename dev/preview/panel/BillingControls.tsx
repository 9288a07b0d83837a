import type { JSX } from 'react';
import { buildSubscription } from '../../fakes/createFakeBilling';
import SelectField from './SelectField';
import type { ControlsProps } from './types';

export default function BillingControls({
  device,
  state,
}: ControlsProps): JSX.Element {
  return (
    <fieldset>
      <legend>Billing</legend>
      <SelectField
        label="Store"
        value={state.billingMode}
        options={{
          available: 'Available',
          slow: 'Slow',
          unavailable: 'Unavailable',
          cancelled: 'Purchase is cancelled',
          refused: 'Purchase is refused',
          pending: 'Purchase is pending',
        }}
        onChange={billingMode => device.updateState({ billingMode })}
      />
      <SelectField
        label="Subscription"
        value={state.subscription?.status ?? 'none'}
        options={{
          none: 'None',
          active: 'Active',
          expired: 'Expired',
          restorable: 'Bought on another device',
        }}
        onChange={status =>
          device.updateState({
            subscription:
              status === 'none'
                ? null
                : buildSubscription(status, device.getNow()),
          })
        }
      />
    </fieldset>
  );
}
