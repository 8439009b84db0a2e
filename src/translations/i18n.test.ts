import { createI18n, resolveLanguage } from './i18n';

describe('createI18n', () => {
  it.each([
    [1, '1 nowa'],
    [3, '3 nowe'],
    [12, '12 nowych'],
    [22, '22 nowe'],
  ])('selects the Polish plural form for %i', (count, expectedText) => {
    expect(createI18n('pl').t('common.newCount', { count })).toBe(expectedText);
  });

  it.each(['$t(common.new)', '{{room}}', 'common.new', '<b>A & B</b>', "$& $' $1"])(
    'interpolates %s as literal text',
    (room) => {
      expect(createI18n('en').t('common.room', { room })).toBe(`Room ${room}`);
    },
  );

  it('keeps a value literal when it looks like another placeholder of the text', () => {
    const i18n = createI18n('en');
    i18n.addResource('en', 'translation', 'pair', '{{sender}}: {{topic}}');
    expect(i18n.t('pair', { sender: '{{topic}}', topic: 'Trip' })).toBe('{{topic}}: Trip');
  });
});

describe('resolveLanguage', () => {
  it('prefers the setting to the languages of the phone', () => {
    expect(resolveLanguage('en', ['pl'])).toBe('en');
  });

  it('selects the first supported language of the phone', () => {
    expect(resolveLanguage('system', ['uk', null, 'pl-PL', 'en'])).toBe('pl');
  });

  it('falls back to English', () => {
    expect(resolveLanguage('system', ['de'])).toBe('en');
  });
});
