import { Body, Controller, HttpCode, HttpStatus, Ip, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse, ApiOperation, ApiTags } from '@nestjs/swagger';
import { AllowGuests } from './allow-guests.decorator';
import { AttemptLimiter } from './attempt-limiter';
import { AuthService } from './auth.service';
import {
  RefreshTokenDto,
  RegistrationDto,
  SignInRequestDto,
  SignInResponseDto,
  TokensDto,
} from './dto/auth.dto';
import { LimitPasswordAttempts } from './rate-limit.guard';

@ApiTags('auth')
@Controller('auth')
@AllowGuests()
export class AuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly attemptLimiter: AttemptLimiter,
  ) {}

  @Post('register')
  @LimitPasswordAttempts()
  @ApiOperation({ summary: 'Creates an account and its first session' })
  @ApiCreatedResponse({ type: TokensDto })
  registerAccount(@Body() body: RegistrationDto, @Ip() address: string): Promise<TokensDto> {
    return this.attemptLimiter.limitRegistration(address, () =>
      this.authService.registerAccount(body),
    );
  }

  @Post('login')
  @HttpCode(HttpStatus.OK)
  @LimitPasswordAttempts()
  @ApiOperation({ summary: "Opens a session with the password's key. A refusal has a salt." })
  @ApiOkResponse({ type: SignInResponseDto })
  signIn(@Body() body: SignInRequestDto, @Ip() address: string): Promise<SignInResponseDto> {
    return this.attemptLimiter.limitSignIn(body.email, address, () =>
      this.authService.signIn(body),
    );
  }

  @Post('refresh')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Issues a new access token and extends the session' })
  @ApiOkResponse({ type: TokensDto })
  refreshSession(@Body() body: RefreshTokenDto): Promise<TokensDto> {
    return this.authService.refreshSession(body.refreshToken);
  }

  @Post('logout')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Revokes a session and its access tokens' })
  signOut(@Body() body: RefreshTokenDto): Promise<void> {
    return this.authService.signOut(body.refreshToken);
  }

  @Post('recover')
  @HttpCode(HttpStatus.OK)
  @LimitPasswordAttempts()
  @ApiOperation({ summary: "Opens a session with the recovery code's key" })
  @ApiOkResponse({ type: SignInResponseDto })
  recoverAccount(@Body() body: SignInRequestDto): Promise<SignInResponseDto> {
    return this.authService.recoverAccount(body);
  }
}
