import { act, screen } from '@testing-library/react-native';

import { serializeCsv } from '@/domain/backup/serializeCsv';
import { buildData, buildWish } from '@test/builders';
import { createFakeServices } from '@test/fakes/createFakeServices';
import {
  advanceTimers,
  enterText,
  listCardLabels,
  pressControl,
  selectOption,
} from '@test/interactions';
import { renderApp } from '@test/renderApp';

const FUTURE_TIME = new Date(2027, 1, 6, 9);
const PAST_TIME = new Date(2027, 0, 2, 9);
const DENIED_BANNER = /Notifications are off/;

function openEditor(services = createFakeServices(), wish = buildWish()) {
  return renderApp({ data: buildData({ wishes: [wish] }), url: '/wish/wish-1/edit', services });
}

async function pickReminder(time: Date, services = createFakeServices()) {
  const app = await openEditor(services);
  services.datePicker.dateToPick = time;
  await pressControl(/^Reminder/);
  return app;
}

async function saveDeniedReminder() {
  const services = createFakeServices();
  services.notifications.permission = 'denied';
  const app = await pickReminder(FUTURE_TIME, services);
  await pressControl('Save');
  return app;
}

describe('setting a reminder', () => {
  it('schedules a notification at the picked time', async () => {
    const { services } = await pickReminder(FUTURE_TIME);
    await pressControl('Save');

    expect([...services.notifications.scheduled.values()]).toMatchObject([
      { title: 'Camera', date: FUTURE_TIME },
    ]);
  });

  it('schedules 60 occurrences of a weekly reminder', async () => {
    const { services } = await pickReminder(FUTURE_TIME);
    await selectOption('Weekly');
    await pressControl('Save');

    expect(services.notifications.scheduled.size).toBe(60);
  });

  it('rejects a newly picked time in the past', async () => {
    await pickReminder(PAST_TIME);
    await pressControl('Save');

    expect(screen.getByText('Choose a time in the future.')).toBeOnTheScreen();
  });

  it('does not ask for permission when the wish has no reminder', async () => {
    const services = createFakeServices();
    services.notifications.permission = 'undetermined';
    await openEditor(services);
    await pressControl('Save');

    expect(services.notifications.promptCount).toBe(0);
  });

  it('offers the exact alarm setting where the system has one', async () => {
    const services = createFakeServices();
    services.notifications.openExactAlarmSettings = jest.fn();
    await pickReminder(FUTURE_TIME, services);
    await pressControl(/Alarms & reminders/);

    expect(services.notifications.openExactAlarmSettings).toHaveBeenCalled();
  });
});

describe('editing a wish whose reminder started in the past', () => {
  const reminderAt = PAST_TIME.toISOString();

  it('saves other edits and shows the reminder as past', async () => {
    await openEditor(createFakeServices(), buildWish({ reminderAt }));
    await enterText('Title', 'Lens');
    await pressControl('Save');

    expect(screen.getByText('Past reminder')).toBeOnTheScreen();
  });

  it('keeps the next occurrence when a weekly reminder stops repeating', async () => {
    const wish = buildWish({
      reminderAt,
      reminderRepeat: { interval: 'weekly', localStart: '2027-01-02T09:00' },
    });
    const services = createFakeServices();
    services.clock.now = new Date(2027, 0, 10);
    await openEditor(services, wish);
    await selectOption('Once');
    await pressControl('Save');

    expect([...services.notifications.scheduled.values()]).toMatchObject([
      { date: new Date(2027, 0, 16, 9) },
    ]);
  });
});

describe('before the first permission prompt', () => {
  const data = buildData({ wishes: [buildWish({ reminderAt: FUTURE_TIME.toISOString() })] });

  function createUnpromptedServices() {
    const services = createFakeServices();
    services.notifications.permission = 'undetermined';
    return services;
  }

  it('schedules the reminders of an import', async () => {
    const services = createUnpromptedServices();
    services.sharing.fileToPick = { name: 'wishes.csv', content: serializeCsv(data) };
    await renderApp({ services, url: '/settings' });
    await pressControl(/^Import/);
    await advanceTimers();
    await pressControl('Import 1 wish');

    expect([...services.notifications.scheduled.values()]).toMatchObject([{ date: FUTURE_TIME }]);
  });

  it('prompts from the banner', async () => {
    const { services } = await renderApp({
      data,
      services: createUnpromptedServices(),
      url: '/wish/wish-1',
    });
    await pressControl('Allow notifications');

    expect(services.notifications.promptCount).toBe(1);
  });
});

describe('with notifications denied', () => {
  it('shows the banner on the detail screen', async () => {
    await saveDeniedReminder();

    expect(screen.getByText(DENIED_BANNER)).toBeOnTheScreen();
  });

  it('warns on the card', async () => {
    await saveDeniedReminder();
    await pressControl('Back');

    expect(listCardLabels()).toEqual([expect.stringContaining('notifications are off')]);
  });

  it('removes the banner on return from granting the permission', async () => {
    const { services } = await saveDeniedReminder();
    services.notifications.permission = 'granted';
    act(() => services.system.enterForeground());
    await advanceTimers();

    expect(screen.queryByText(DENIED_BANNER)).toBeNull();
  });
});

describe('responding to a notification', () => {
  const data = buildData({ wishes: [buildWish()] });
  const cases = [
    ['open', '/wish/wish-1'],
    ['addDeposit', '/wish/wish-1/deposit'],
  ] as const;

  it.each(cases)('routes the action %s to %s on a warm start', async (action, expectedPath) => {
    const { services, getPathname } = await renderApp({ data });
    act(() => services.notifications.emitResponse({ wishId: 'wish-1', action }));
    await advanceTimers();

    expect(getPathname()).toBe(expectedPath);
  });

  it.each(cases)('routes the action %s to %s on a cold start', async (action, expectedPath) => {
    const services = createFakeServices();
    services.notifications.launchResponse = { wishId: 'wish-1', action };
    const { getPathname } = await renderApp({ data, services });

    expect(getPathname()).toBe(expectedPath);
  });
});
