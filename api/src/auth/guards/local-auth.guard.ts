import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { InputPipe } from '../../http/input.pipe';
import { LoginInput } from '../interfaces/auth.input';
import { LocalStrategy } from '../strategy/local.strategy';
import { authenticate } from './authenticate';

@Injectable()
export class LocalAuthGuard implements CanActivate {
    constructor(private readonly strategy: LocalStrategy) {}

    async canActivate(context: ExecutionContext): Promise<boolean> {
        const request = context.switchToHttp().getRequest<{ body: unknown }>();
        // Guards run before pipes, and the strategy must not see unvalidated input.
        request.body = await new InputPipe(LoginInput).transform(request.body, { type: 'body' });
        await authenticate(this.strategy, context);
        return true;
    }
}
