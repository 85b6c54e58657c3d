import type { Control } from 'react-hook-form';

import type { FloatPlanDetails } from '../../../../domain/floatPlans/details';
import type { FloatPlanFormValues } from '../../../../domain/floatPlans/form';

export type PlanFormControl = Control<FloatPlanFormValues, unknown, FloatPlanDetails>;
