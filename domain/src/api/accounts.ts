import {z} from 'zod';
import {LANGUAGES} from '../language.ts';
import {
  FIELD_LIMITS,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
} from '../people/contact.ts';
import {emailField, idField, instantField, phoneField, requiredText, textField} from './fields.ts';

const ROLES = ['customer', 'operator'] as const;
export type Role = (typeof ROLES)[number];

export const userSchema = z.object({
  id: idField,
  authUid: z.string(),
  email: z.string(),
  name: z.string().nullable(),
  phone: z.string().nullable(),
  role: z.enum(ROLES),
  language: z.enum(LANGUAGES),
  hasPassword: z.boolean(),
  createdAt: instantField,
  memberSince: instantField.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  user: userSchema,
  passwordRevoked: z
    .boolean()
    .optional()
    .describe('This sign-in proved the e-mail, so a password set without proof stopped working'),
});
export type Session = z.infer<typeof sessionSchema>;

const newPassword = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const typedPassword = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const language = z.enum(LANGUAGES).optional();

export const registerBodySchema = z.object({
  email: emailField,
  password: newPassword,
  acceptsPrivacy: z.boolean(),
  language,
});
export type RegisterBody = z.infer<typeof registerBodySchema>;

export const loginBodySchema = z.object({email: emailField, password: typedPassword});
export type LoginBody = z.infer<typeof loginBodySchema>;

export const identityBodySchema = z.object({
  idToken: requiredText(8192),
  nonce: textField(256).optional().describe('Apple: the raw nonce whose hash is in the token'),
  authorizationCode: textField(1024).optional().describe('Apple: lets deletion revoke the token'),
  name: textField(FIELD_LIMITS.name).optional(),
  acceptsPrivacy: z.boolean().optional().describe('Required when the sign-in creates an account'),
  language,
});
export type IdentityBody = z.infer<typeof identityBodySchema>;

export const forgotPasswordBodySchema = z.object({email: emailField});
export type ForgotPasswordBody = z.infer<typeof forgotPasswordBodySchema>;

export const resetPasswordBodySchema = z.object({
  email: emailField,
  code: z.string().trim().length(RESET_CODE_LENGTH).regex(/^\d+$/),
  password: newPassword,
});
export type ResetPasswordBody = z.infer<typeof resetPasswordBodySchema>;

export const changePasswordBodySchema = z.object({currentPassword: typedPassword, newPassword});
export type ChangePasswordBody = z.infer<typeof changePasswordBodySchema>;

export const profileBodySchema = z
  .object({name: requiredText(FIELD_LIMITS.name), phone: phoneField, language})
  .partial();
export type ProfileBody = z.infer<typeof profileBodySchema>;

export const pushTokenBodySchema = z.object({token: requiredText(512), platform: requiredText(20)});
export type PushTokenBody = z.infer<typeof pushTokenBodySchema>;
