import {type CanActivate, type ExecutionContext, Injectable} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import type {FastifyRequest} from 'fastify';
import {SessionsService} from '../sessions/sessions.service.ts';
import {ApiError} from './apiError.ts';
import {Access, type AccessLevel} from './endpoint.decorator.ts';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  canActivate(context: ExecutionContext): true | Promise<true> {
    const access: AccessLevel | undefined = this.reflector.get(Access, context.getHandler());
    if (!access) throw new ApiError('forbidden');
    if (access === 'public') return true;
    const request = context.getArgByIndex<FastifyRequest>(0);
    if (access === 'optional' && !request.headers.authorization) return true;
    return this.admit(request, access);
  }

  private async admit(request: FastifyRequest, access: AccessLevel): Promise<true> {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = token ? await this.sessions.findCaller(token) : null;
    if (!request.caller) throw new ApiError('no_session');
    if (access === 'operator' && request.caller.role !== 'operator')
      throw new ApiError('forbidden');
    return true;
  }
}
