import { type ValidationError, ValidationPipe } from '@nestjs/common';
import { ValidateBy } from 'class-validator';

import { malformed } from './errors';

const MAX_FAULTS_NAMED = 5;

/** Checks a property with a plain function. `rule` completes "<property> must be …". */
export const Satisfies = <Value>(
  isValid: (value: Value) => boolean,
  rule: string,
): PropertyDecorator =>
  ValidateBy({
    name: 'satisfies',
    validator: {
      validate: (value: Value) => isValid(value),
      defaultMessage: () => `$property must be ${rule}`,
    },
  });

function faultsOf(errors: ValidationError[], path = ''): string[] {
  return errors.flatMap(({ property, constraints = {}, children = [] }) => [
    ...Object.values(constraints).map((message) => path + message),
    ...faultsOf(children, `${path}${property}.`),
  ]);
}

export const createValidationPipe = (): ValidationPipe =>
  new ValidationPipe({
    whitelist: true,
    transform: true,
    stopAtFirstError: true,
    exceptionFactory: (errors) =>
      malformed(`${faultsOf(errors).slice(0, MAX_FAULTS_NAMED).join('; ')}.`),
  });
