import { profileRoutes } from '@glomera/shared';
import { Controller } from '@nestjs/common';
import { ProfileService } from '../../application/accounts/profile.service';
import { Endpoint, Input, type Call, type Reply } from '../http/endpoint';

const { read, update } = profileRoutes;

@Controller()
export class ProfileController {
  constructor(private readonly profiles: ProfileService) {}

  @Endpoint(read)
  read(@Input() { caller }: Call<typeof read>): Reply<typeof read> {
    return this.profiles.read(caller);
  }

  @Endpoint(update)
  update(@Input() { caller, body }: Call<typeof update>): Reply<typeof update> {
    return this.profiles.update(caller, body);
  }
}
