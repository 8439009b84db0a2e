import type { FormLoginMethod, LoginField } from '../loginMethod';

const PASSWORD_FIELD: LoginField = {
  name: 'password',
  label: { pl: 'Hasło', en: 'Password' },
  inputKind: 'password',
};

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

export const SYNERGIA_LOGIN_METHOD: FormLoginMethod = {
  kind: 'form',
  id: 'librusSynergia',
  name: 'LIBRUS Synergia',
  description: { pl: 'Login i hasło ze szkoły', en: 'Login and password from the school' },
  instructions: {
    pl: 'Wpisz login i hasło, których używasz na stronie LIBRUS Synergia.',
    en: 'Enter the login and password that you use on the LIBRUS Synergia website.',
  },
  isExperimental: false,
  fields: [
    {
      name: 'login',
      label: { pl: 'Login', en: 'Login' },
      hint: {
        pl: 'Zwykle same cyfry. Login ucznia kończy się literą „u”.',
        en: 'Usually digits. A student’s login ends with “u”.',
      },
      inputKind: 'username',
    },
    PASSWORD_FIELD,
  ],
};

export const PORTAL_LOGIN_METHOD: FormLoginMethod = {
  kind: 'form',
  id: 'librusKonto',
  name: 'Konto LIBRUS',
  description: {
    pl: 'Jeden adres e-mail dla wszystkich dzieci',
    en: 'One e-mail address for all your children',
  },
  instructions: {
    pl: 'Wpisz adres e-mail i hasło do Konta LIBRUS. Potem wybierzesz uczniów, których chcesz dodać.',
    en: 'Enter the e-mail address and password of your Konto LIBRUS. Then choose which students to add.',
  },
  isExperimental: false,
  fields: [
    {
      name: 'email',
      label: { pl: 'Adres e-mail', en: 'E-mail address' },
      inputKind: 'email',
      validate: (value) =>
        EMAIL_PATTERN.test(value.trim())
          ? null
          : {
              pl: 'Wpisz pełny adres e-mail, np. anna@example.com.',
              en: 'Enter a full e-mail address, such as anna@example.com.',
            },
    },
    PASSWORD_FIELD,
  ],
};
