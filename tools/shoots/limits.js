import constraints from '../api/generated/constraints.json';

export const SHOOT_LIMITS = constraints.ShootRequest;
export const SHOT_LIMITS = constraints['ShootRequest.Shot'];
