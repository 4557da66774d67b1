import type {Language} from '@patli/domain';
import type {Mail} from '../mail/mailer.ts';

export const RESET_CODE_MINUTES = 15;

export const resetMail = (to: string, language: Language, code: string): Mail =>
  language === 'en'
    ? {
        to,
        subject: 'Your code to reset your Patli password',
        text:
          `Your code is ${code}\n\n` +
          `Type it in the app within ${RESET_CODE_MINUTES} minutes. Nobody at Patli will ask you for it.\n\n` +
          'If you did not ask for a code, ignore this message: your password has not changed.\n',
      }
    : {
        to,
        subject: 'Tu código para restablecer tu contraseña de Patli',
        text:
          `Tu código es ${code}\n\n` +
          `Escríbelo en la app antes de ${RESET_CODE_MINUTES} minutos. Nadie de Patli te lo pedirá.\n\n` +
          'Si no pediste un código, ignora este mensaje: tu contraseña no ha cambiado.\n',
      };
