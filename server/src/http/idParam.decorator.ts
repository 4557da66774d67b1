import {Param, type PipeTransform} from '@nestjs/common';
import {idField} from '@patli/domain/api';
import {found} from './apiError.ts';

const idPipe: PipeTransform = {transform: value => found(idField.safeParse(value).data)};

/** An id in the path. A malformed one names nothing, so it gives a 404. */
export const IdParam = (name = 'id'): ParameterDecorator => Param(name, idPipe);
