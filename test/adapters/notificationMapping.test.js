import {
  MAIL_ALERT,
  REMINDER_ALERT,
  loadAlertScheduler,
} from './support/loadAlertScheduler';

const MARKUP = '<b>Q1</b> & more';
const ESCAPED_MARKUP = '&lt;b&gt;Q1&lt;/b&gt; &amp; more';

describe('on Android', () => {
  let fixture;
  beforeEach(() => {
    fixture = loadAlertScheduler('android');
  });

  it('escapes markup in the title, the body and the lines', async () => {
    const notification = await fixture.postAlert({
      ...MAIL_ALERT,
      title: MARKUP,
      body: MARKUP,
      lines: [MARKUP],
    });

    expect(notification).toMatchObject({
      title: ESCAPED_MARKUP,
      body: ESCAPED_MARKUP,
      android: { style: { lines: [ESCAPED_MARKUP] } },
    });
  });

  it('accepts an empty body', async () => {
    const notification = await fixture.postAlert({ ...MAIL_ALERT, body: '' });

    expect(notification.body).toBe('');
  });

  it.each([
    [true, 'mail-light'],
    [false, 'mail'],
  ])(
    'posts with isLightOn %s to the audible channel %s',
    async (isLightOn, id) => {
      const notification = await fixture.postAlert({
        ...MAIL_ALERT,
        isLightOn,
      });

      expect(notification.android.channelId).toBe(id);
      expect(fixture.nativeModule.createChannel).toHaveBeenCalledWith(
        expect.objectContaining({ id, lights: isLightOn, sound: 'default' }),
      );
    },
  );

  it('requests a light color and pattern', async () => {
    const notification = await fixture.postAlert(MAIL_ALERT);

    expect(notification.android.lights).toEqual(['#F5B73D', 500, 2500]);
  });

  it('opens the app for a tap and for Join, but not for Snooze', async () => {
    const { android } = await fixture.postAlert(REMINDER_ALERT);

    expect(
      [android, ...android.actions].map(entry => entry.pressAction),
    ).toEqual([
      { id: 'default', launchActivity: 'default' },
      { id: 'snooze' },
      { id: 'join', launchActivity: 'default' },
    ]);
  });

  it.each([true, false])(
    'sets onlyAlertOnce for a replacement with isSilent %s',
    async isSilent => {
      await fixture.postAlert(MAIL_ALERT);

      const notification = await fixture.postAlert({ ...MAIL_ALERT, isSilent });

      expect(notification.android.onlyAlertOnce).toBe(isSilent);
    },
  );
});

describe('on iOS', () => {
  let fixture;
  beforeEach(() => {
    fixture = loadAlertScheduler('ios');
  });

  it('leaves markup as it is', async () => {
    const notification = await fixture.postAlert({
      ...MAIL_ALERT,
      body: MARKUP,
    });

    expect(notification.body).toBe(MARKUP);
  });

  it('plays a sound and shows a banner in the foreground too', async () => {
    const notification = await fixture.postAlert(MAIL_ALERT);

    expect(notification.ios).toMatchObject({
      sound: 'default',
      foregroundPresentationOptions: { banner: true, sound: true },
    });
  });

  it('updates a shown notification with no sound or banner', async () => {
    await fixture.postAlert(MAIL_ALERT);

    const { ios } = await fixture.postAlert({ ...MAIL_ALERT, isSilent: true });

    expect(ios).toEqual({
      interruptionLevel: 'passive',
      foregroundPresentationOptions: expect.objectContaining({
        banner: false,
        sound: false,
        list: true,
      }),
    });
  });

  it('registers the category that holds the buttons', async () => {
    const notification = await fixture.postAlert(REMINDER_ALERT);

    const [categories] =
      fixture.nativeModule.setNotificationCategories.mock.lastCall;
    expect(categories).toContainEqual({
      id: notification.ios.categoryId,
      actions: [
        expect.objectContaining({ id: 'snooze', foreground: false }),
        expect.objectContaining({ id: 'join', foreground: true }),
      ],
    });
  });
});
