import { flagRoutes, patientRoutes } from '@glomera/shared';
import { Controller } from '@nestjs/common';
import { PatientsService } from '../../application/patients/patients.service';
import { ReviewsService } from '../../application/patients/reviews.service';
import { Endpoint, Input, type Call, type Reply } from '../http/endpoint';

const { list, overview } = patientRoutes;
const { review, reviewed } = flagRoutes;

@Controller()
export class PatientsController {
  constructor(
    private readonly patients: PatientsService,
    private readonly reviews: ReviewsService,
  ) {}

  @Endpoint(list)
  list(@Input() { caller, query }: Call<typeof list>): Reply<typeof list> {
    return this.patients.list(caller, query);
  }

  @Endpoint(overview)
  overview(@Input() { caller, params }: Call<typeof overview>): Reply<typeof overview> {
    return this.patients.overview(caller, params.patientId);
  }

  @Endpoint(review)
  review(@Input() { caller, params, body }: Call<typeof review>): Reply<typeof review> {
    return this.reviews.review(caller, params.patientId, { ...body, id: params.flagId });
  }

  @Endpoint(reviewed)
  reviewed(@Input() { caller, params, query }: Call<typeof reviewed>): Reply<typeof reviewed> {
    return this.reviews.list(caller, params.patientId, query);
  }
}
