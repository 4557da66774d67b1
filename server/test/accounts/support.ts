import {randomUUID} from 'node:crypto';

export const PASSWORD = 'una clave larga';

/** Signs up through the API, as the app does. */
export const signUp = async (server, fields = {}) => {
  const email = `${randomUUID()}@example.com`;
  const {body} = await server.post('/auth/register', {
    email,
    password: PASSWORD,
    acceptsPrivacy: true,
    ...fields,
  });
  return {...server.as(body.token), ...body.user, token: body.token};
};

export const logIn = (server, email, password = PASSWORD, headers?) =>
  server.post('/auth/login', {email, password}, headers);

export const createInbox = () => {
  const mails = [];
  return {
    mails,
    mailer: {send: async mail => void mails.push(mail)},
    codeFor: email => mails.findLast(mail => mail.to === email).text.match(/\d{6}/)[0],
  };
};
