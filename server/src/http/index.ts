export {ApiError, found, invalidInput, type OperatorError} from './apiError.ts';
export {type Caller, CurrentCaller} from './caller.decorator.ts';
export {Endpoint} from './endpoint.decorator.ts';
export {IdParam} from './idParam.decorator.ts';
export {toSinglePage} from './singlePage.ts';
