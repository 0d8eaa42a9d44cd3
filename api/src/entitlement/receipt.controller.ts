import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../auth/decorators';
import { UserDto } from '../user/interfaces/user.dto';
import { ReceiptInput } from './interfaces/receipt.input';
import { ReceiptService } from './receipt.service';

@Controller('entitlements')
export class ReceiptController {
    constructor(private readonly receiptService: ReceiptService) {}

    @Post()
    @HttpCode(HttpStatus.OK)
    @ApiOkResponse({ type: UserDto })
    redeemReceipt(
        @CurrentUser() user: AuthenticatedUser,
        @Body() input: ReceiptInput
    ): Promise<UserDto> {
        return this.receiptService.redeemReceipt(user.id, input.receipt);
    }
}
