import { ApiError, resolveProfileUpdate, type ProfileUpdate, type User } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../domain/access';
import { Clock } from '../../domain/clock';
import { UsersRepository } from '../../infrastructure/accounts/users.repository';
import { LinksRepository } from '../../infrastructure/links/links.repository';
import { Realtime } from '../realtime/realtime';

@Injectable()
export class ProfileService {
  constructor(
    private readonly users: UsersRepository,
    private readonly links: LinksRepository,
    private readonly realtime: Realtime,
    private readonly clock: Clock,
  ) {}

  async read({ userId }: Caller): Promise<User> {
    const user = await this.users.find(userId);
    if (!user) throw new ApiError('unauthenticated');
    return user;
  }

  async update({ userId }: Caller, update: ProfileUpdate): Promise<User> {
    const user = await this.users.updateProfile(userId, (stored) =>
      resolveProfileUpdate(stored, update, this.clock.now()),
    );
    if (!user) throw new ApiError('unauthenticated');
    const peerIds = await this.links.activePeerIds(userId);
    await this.realtime.publish([userId, ...peerIds], 'profile.changed', { userId });
    return user;
  }
}
